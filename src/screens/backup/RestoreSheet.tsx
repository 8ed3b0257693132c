import { useEffect, useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, AppText, Icon, ListRow, Section, Stack, SwitchField, type IconName } from "@/components";
import { speak } from "@/hooks";
import { t } from "@/i18n";
import { SPACE, themedSheet } from "@/theme";
import { inBackground } from "@/utils/faults";
import type { RestoreQuestion } from "./question";
import type { Switches } from "./types";
import { changesAnything, linesOf, showDates, type ReportLine } from "./wording";

const ICONS: Record<ReportLine["name"], IconName> = {
	added: "add-circle-outline",
	updated: "sync-circle-outline",
	joined: "git-merge-outline",
	leftOut: "remove-circle-outline",
	unreadable: "alert-circle-outline",
};

type Props = RestoreQuestion & { answer: (switches: Switches | null) => void };

/** Covers the app. It is no native modal, since iOS refuses one while the file picker is still leaving. */
export default function RestoreSheet({ dates, unreadable, promise, report: first, retry, answer }: Props) {
	const sheet = useSheet();
	const { top, bottom } = useSafeAreaInsets();
	const [switches, setSwitches] = useState<Switches>(() =>
		Object.fromEntries(first.starts.map(({ id, isOn }) => [id, isOn])),
	);
	const [report, setReport] = useState(first);
	const title = t("backup.restore.question");
	useEffect(() => {
		Keyboard.dismiss();
		speak(title);
	}, [title]);

	function flip(id: string, isOn: boolean): void {
		const next = { ...switches, [id]: isOn };
		setSwitches(next);
		inBackground(retry(next).then(setReport));
	}

	return (
		<View
			role="dialog"
			aria-label={title}
			accessibilityViewIsModal
			onAccessibilityEscape={() => answer(null)}
			style={[sheet.cover, { paddingTop: top, paddingBottom: bottom }]}
			testID="restore-question"
		>
			<ScrollView tabIndex={0} contentContainerStyle={sheet.content}>
				<Stack gap="hair">
					<AppText role="heading" kind="sheetTitle">
						{title}
					</AppText>
					{dates.first && (
						<AppText kind="buttonLabel" tone="muted">
							{showDates(dates)}
						</AppText>
					)}
				</Stack>
				<AppText kind="secondary" tone="muted">
					{changesAnything(report) ? promise : t("backup.restore.hasNothingNew")}
				</AppText>
				<Stack gap="rows">
					{linesOf(report, unreadable).map(({ name, records }) => (
						<ListRow
							key={name}
							title={t(`backup.restore.will.${name}`)}
							leading={<Icon name={ICONS[name]} tone={name === "unreadable" ? "danger" : "accent"} />}
							testID={`restore-${name}`}
						>
							<AppText kind="secondary" tone="muted">
								{records}
							</AppText>
						</ListRow>
					))}
				</Stack>
				{first.starts.length > 0 && (
					<Section title={t("backup.restore.starts")}>
						<AppText kind="secondary" tone="muted" style={sheet.hint}>
							{t("backup.restore.startsHint")}
						</AppText>
						{first.starts.map(({ id, kind, title: label, detail, wasEnded }) => (
							<SwitchField
								key={id}
								name={`start-${id}`}
								label={label}
								detail={[t(`${kind}s.one`), detail, wasEnded && t("backup.restore.wasEnded")]
									.filter(Boolean)
									.join(" · ")}
								value={switches[id] ?? false}
								onChange={(isOn) => flip(id, isOn)}
							/>
						))}
					</Section>
				)}
				<Stack style={sheet.foot}>
					<ActionButton
						look="filled"
						label={t("backup.restore.action")}
						onPress={() => answer(switches)}
						testID="confirm"
					/>
					<ActionButton look="bare" label={t("common.cancel")} onPress={() => answer(null)} testID="cancel" />
				</Stack>
			</ScrollView>
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	cover: { position: "absolute", inset: 0, backgroundColor: colors.ground },
	content: { flexGrow: 1, gap: SPACE.snug, padding: SPACE.normal, paddingTop: SPACE.wide },
	hint: { paddingHorizontal: SPACE.hair },
	// After the switches, so that no one restores without passing them.
	foot: { marginTop: "auto", paddingTop: SPACE.tight },
}));
