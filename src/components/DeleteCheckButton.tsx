import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCheckHistory } from "../hooks/useCheckHistory";
import type { Check } from "../lib/check";
import Button from "./Button";
import DeleteDialog from "./DeleteDialog";

type DeleteCheckButtonProps = { check: Check };

/** Deletes check after a confirmation, and leaves the screen that shows it. */
export default function DeleteCheckButton({ check }: DeleteCheckButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteCheck } = useCheckHistory();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="plainDestructive"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          subject="check"
          onDelete={() => deleteCheck(check).then(navigation.goBack)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
