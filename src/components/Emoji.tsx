import { memo } from "react";
import { Text } from "react-native";

type Props = { symbol: string; size?: number };

/** A picture beside words that say the same, so VoiceOver skips it and the text size leaves it alone. */
function Emoji({ symbol, size = 24 }: Props) {
	return (
		<Text aria-hidden allowFontScaling={false} style={{ fontSize: size }}>
			{symbol}
		</Text>
	);
}

export default memo(Emoji);
