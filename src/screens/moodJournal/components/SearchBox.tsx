import { TextInput } from "react-native";
import { Icon, IconButton, Stack } from "@/components";
import { t } from "@/i18n";
import { RADIUS, SPACE, TARGET, TEXT_KINDS, textStyle, themedSheet, useLook } from "@/theme";
import { TITLE_LIMIT } from "@/utils/readText";

type Props = { value: string; onChange: (text: string) => void };

export default function SearchBox({ value, onChange }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	return (
		<Stack row gap="hair" style={sheet.box}>
			<Icon name="search" size={18} tone="muted" />
			<TextInput
				role="searchbox"
				aria-label={t("journal.search")}
				placeholder={t("journal.search")}
				value={value}
				onChangeText={onChange}
				maxLength={TITLE_LIMIT}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				placeholderTextColor={colors.muted}
				selectionColor={colors.strong}
				maxFontSizeMultiplier={TEXT_KINDS.body.growth}
				style={sheet.input}
				testID="mood-search"
			/>
			{value !== "" && (
				<IconButton
					look="bare"
					icon="close-circle"
					label={t("journal.clearSearch")}
					onPress={() => onChange("")}
					testID="clear-search"
				/>
			)}
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
	box: {
		marginHorizontal: SPACE.normal,
		paddingLeft: SPACE.snug,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	input: {
		...textStyle("body"),
		flex: 1,
		minWidth: 0,
		minHeight: TARGET,
		paddingHorizontal: SPACE.hair,
		color: colors.text,
	},
}));
