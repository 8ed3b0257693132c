import { t } from "@/i18n";
import { isFailing, openSystemSettings, useScheduleStatus } from "@/notifications";
import Banner from "./Banner";

/** Leads to the system settings while notifications are denied or failing. Otherwise it draws nothing. */
export default function PermissionBanner() {
	const cause = useScheduleStatus((status) =>
		status.permission === "denied" ? "denied" : isFailing(status) && "failed",
	);
	if (!cause) return null;
	return (
		<Banner
			icon="notifications-off-outline"
			message={t(`notifications.banners.${cause}`)}
			action={t("settings.openSystem")}
			onAction={openSystemSettings}
			testID="permission-banner"
		/>
	);
}
