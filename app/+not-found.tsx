import { DeadEnd } from "@/components/DeadEnd";

export default function UnknownLink() {
  return <DeadEnd />;
}
