import { router } from "expo-router";

import { QuranBrowser } from "@/components/browse/QuranBrowser";
import { Button } from "@/components/Button";
import { StillWhileHidden } from "@/components/StillWhileHidden";
import { TabPage } from "@/components/TabPage";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { commonStrings } from "@/constants/strings/common";
import { useStrings } from "@/hooks/useStrings";

export default function ReadTab() {
  const { read } = useStrings(commonStrings);
  const { title } = useStrings(bookmarkStrings);
  const bookmarks = (
    <Button compact kind="sand" icon="bookmark" label={title} onPress={() => router.push("/bookmarks")} />
  );
  return (
    <TabPage title={read} action={bookmarks} scroll={false}>
      <StillWhileHidden>
        <QuranBrowser />
      </StillWhileHidden>
    </TabPage>
  );
}
