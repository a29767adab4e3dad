import { BookmarkList } from "@/components/bookmarks/BookmarkList";
import { Page } from "@/components/Page";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { useStrings } from "@/hooks/useStrings";

export default function BookmarksRoute() {
  return (
    <Page title={useStrings(bookmarkStrings).title} scroll={false}>
      <BookmarkList />
    </Page>
  );
}
