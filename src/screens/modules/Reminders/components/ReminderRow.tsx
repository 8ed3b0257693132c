import { AppText, Icon, ListRow, ScheduleWarning } from "@/components";
import { useRouter } from "@/hooks";
import type { Reminder } from "../types";

const LOOKS = {
	next: { icon: "notifications", tone: "accent" },
	live: { icon: "notifications-outline", tone: "muted" },
	silent: { icon: "notifications-off-outline", tone: "muted" },
} as const;

type Props = {
	reminder: Reminder;
	detail: string;
	/** "silent" is off or past: it needs no notification, so it gets no warning. "next" is the first that will ring. */
	state: keyof typeof LOOKS;
	/** The row stays on its screen however the reminder is changed. */
	isListed?: boolean;
	testID: string;
};

export default function ReminderRow({ reminder: { id, title }, detail, state, isListed, testID }: Props) {
	const router = useRouter();
	const { icon, tone } = LOOKS[state];
	return (
		<ListRow
			title={title}
			leading={<Icon name={icon} tone={state === "silent" ? "muted" : "accent"} />}
			onPress={() => router.navigate("ReminderEditor", { id, isListed })}
			testID={testID}
		>
			<AppText kind={state === "next" ? "buttonLabel" : "metaLine"} tone={tone}>
				{detail}
			</AppText>
			{state !== "silent" && <ScheduleWarning id={id} testID="reminder-warning" />}
		</ListRow>
	);
}
