import { IconButton, InputBar } from "@/components";
import { t } from "@/i18n";
import { TITLE_LIMIT } from "@/utils/readText";

type Props = { value: string; onChange: (text: string) => void };

export default function SearchBox({ value, onChange }: Props) {
	return (
		<InputBar
			icon="search"
			role="searchbox"
			aria-label={t("journal.search")}
			placeholder={t("journal.search")}
			value={value}
			onChangeText={onChange}
			maxLength={TITLE_LIMIT}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			testID="mood-search"
		>
			{value !== "" && (
				<IconButton
					look="bare"
					icon="close-circle"
					label={t("journal.clearSearch")}
					onPress={() => onChange("")}
					testID="clear-search"
				/>
			)}
		</InputBar>
	);
}
