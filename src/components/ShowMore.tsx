import { t } from "@/i18n";
import ActionButton from "./ActionButton";

/** `count` is how many are folded, where that is known. */
type Props = { count?: number; onPress: () => void; testID: string };

export default function ShowMore({ count, ...touch }: Props) {
	return (
		<ActionButton look="bare" label={count ? t("common.showMoreOf", { count }) : t("common.showMore")} {...touch} />
	);
}
