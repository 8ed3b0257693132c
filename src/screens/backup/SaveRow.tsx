import type { ComponentProps } from "react";
import { t } from "@/i18n";
import JobRow from "./JobRow";
import { saveBackup } from "./saveBackup";

type Props = Pick<ComponentProps<typeof JobRow>, "report" | "children">;

export default function SaveRow(props: Props) {
	const hint = `${t("backup.save.hint")} ${t("backup.readable")}`;
	return (
		<JobRow
			job="save"
			icon="shield-checkmark-outline"
			hint={hint}
			onPress={() => saveBackup()}
			testID="save-backup"
			{...props}
		/>
	);
}
