import { t } from "@/i18n";
import { TITLE_LIMIT } from "@/utils/readText";
import IconButton from "./IconButton";
import InputBar from "./InputBar";

type Props = { label: string; autoFocus?: boolean; testID: string; value: string; onChange: (text: string) => void };

export default function SearchBox({ label, value, onChange, ...input }: Props) {
	return (
		<InputBar
			icon="search"
			role="searchbox"
			aria-label={label}
			placeholder={label}
			value={value}
			onChangeText={onChange}
			maxLength={TITLE_LIMIT}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			{...input}
		>
			{value !== "" && (
				<IconButton
					look="bare"
					icon="close-circle"
					label={t("common.clearSearch")}
					onPress={() => onChange("")}
					testID="clear-search"
				/>
			)}
		</InputBar>
	);
}
