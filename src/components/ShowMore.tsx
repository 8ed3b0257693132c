import { t } from "@/i18n";
import ActionButton from "./ActionButton";

type Props = { onPress: () => void; testID: string };

export default function ShowMore(props: Props) {
	return <ActionButton look="bare" label={t("common.showMore")} {...props} />;
}
