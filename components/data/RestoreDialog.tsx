import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { Copy } from "@/components/Copy";
import { Dialog } from "@/components/Dialog";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { backupStrings } from "@/constants/strings/backup";
import { storageStrings } from "@/constants/strings/storage";
import { useStorageStatus } from "@/hooks/data/useStorageStatus";
import { useFormat } from "@/hooks/useFormat";
import { useIsTextHuge } from "@/hooks/useIsTextHuge";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { Backup } from "@/store/persistence/backupFile";
import { COUNTED_TABLES, type Overview, overviewOfRows, overviewOfState } from "@/store/persistence/overview";
import { noonOf } from "@/utils/localDate";

interface Props {
  backup: Backup;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows what the file holds beside what is here, before anything is replaced. */
export function RestoreDialog({ backup, onConfirm, onCancel }: Props) {
  const t = useStrings(backupStrings).confirm;
  const names = useStrings(storageStrings).tables;
  const format = useFormat();
  const { keptBy } = useStorageStatus();
  const nameStyle = useIsTextHuge() ? styles.nameAbove : styles.name;
  const here = useAppSelector(overviewOfState, shallowEqual);
  const inFile = overviewOfRows(backup.tables);

  const lastDay = ({ lastPractice }: Overview) =>
    lastPractice ? format.date(noonOf(lastPractice), "d MMM'\n'yyyy") : t.never;
  const rows = [
    ...COUNTED_TABLES.map((table) => [
      names[table],
      format.number(here[table]),
      format.number(inFile[table]),
    ]),
    [t.lastPractice, lastDay(here), lastDay(inFile)],
  ];
  const message = t.message(format.date(Date.parse(backup.savedAt)));

  return (
    <Dialog
      title={t.title}
      message={keptBy ? `${message} ${t.replacesKept}` : message}
      confirm={{ label: t.action, onPress: onConfirm, testID: "backup-confirm" }}
      onCancel={onCancel}
    >
      <Surface kind="sand" role="table" style={styles.table}>
        <View role="row" style={styles.row}>
          {[t.data, t.here, t.inFile].map((heading, index) => (
            <Copy key={heading} role="columnheader" kind="tag" style={index ? styles.figure : nameStyle}>
              {heading}
            </Copy>
          ))}
        </View>
        {rows.map(([name, ...figures]) => (
          <View
            key={name}
            accessible
            role="row"
            aria-label={`${name}. ${t.here}, ${figures[0]}. ${t.inFile}, ${figures[1]}.`}
            style={styles.row}
          >
            <Copy role="rowheader" kind="detail" tone="second" style={nameStyle}>
              {name}
            </Copy>
            {figures.map((figure, index) => (
              <Copy key={index} role="cell" kind="detail" tabular style={styles.figure}>
                {figure}
              </Copy>
            ))}
          </View>
        ))}
      </Surface>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  table: { padding: space.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  name: { flex: 4 },
  nameAbove: { width: "100%" },
  figure: { flex: 3, textAlign: "right" },
});
