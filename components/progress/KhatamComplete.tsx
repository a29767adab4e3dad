import { useState } from "react";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { Notice } from "@/components/Notice";
import { khatamStrings } from "@/constants/strings/khatam";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectAyahsRead } from "@/store/ayahsRead";
import { newKhatamBegun } from "@/store/khatams";

export function KhatamComplete() {
  const t = useStrings(khatamStrings);
  const dispatch = useAppDispatch();
  const ayahsRead = useAppSelector(selectAyahsRead);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Notice kind="success" title={t.complete} text={t.completeDetail} />
      <Button compact kind="sand" icon="refresh-cw" label={t.beginNew} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={t.beginQuestion}
          message={t.beginDetail}
          confirm={{ label: t.begin, onPress: () => dispatch(newKhatamBegun(ayahsRead)) }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
