import { View } from "react-native";
import { RADIUS, themedSheet, useLargeText } from "@/theme";
import AppText from "./AppText";
import type { ChoiceProps } from "./ChipGroup";
import Touchable from "./Touchable";

export default function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
	const { label, choices, value, onChange, testID } = props;
	const sheet = useSheet();
	const isLargeText = useLargeText();
	return (
		<View role="radiogroup" aria-label={label} style={sheet.track}>
			{choices.map((choice) => {
				const isOn = choice.value === value;
				return (
					<Touchable
						key={choice.value}
						role="radio"
						chosen={isOn}
						onPress={() => onChange(choice.value)}
						style={[sheet.segment, isLargeText && sheet.wide, isOn && sheet.thumb]}
						testID={`${testID}-${choice.value}`}
					>
						<AppText kind="gridLabel" tone={isOn ? "onFill" : "muted"}>
							{choice.label}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	track: { flexDirection: "row", borderRadius: RADIUS.control, backgroundColor: colors.card },
	wide: { flexBasis: "auto" },
	segment: {
		flexGrow: 1,
		flexBasis: 0,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.control,
		borderWidth: 3,
		borderColor: colors.card,
	},
	thumb: { backgroundColor: colors.fill },
}));
