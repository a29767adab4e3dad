import { RoundButton } from "@/components/RoundButton";
import type { TappableProps } from "@/components/Tappable";

interface Props extends TappableProps {
  playing: boolean;
  labels: { play: string; pause: string };
}

/** The ink disc of a player bar. */
export function PlayPause({ playing, labels, ...tappable }: Props) {
  const action = playing ? "pause" : "play";
  return <RoundButton {...tappable} kind="ink" size={56} icon={action} label={labels[action]} />;
}
