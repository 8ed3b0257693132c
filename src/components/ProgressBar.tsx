import { memo } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useLook } from "@/theme";

const HEIGHT = 6;

/** `percent` may pass 100; the bar stops there. */
type Props = { percent: number; label: string };

function ProgressBar({ percent, label }: Props) {
	const { colors } = useLook();
	const shown = Math.min(percent, 100);
	return (
		<View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={shown}>
			<Svg width="100%" height={HEIGHT}>
				<Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.track} />
				<Rect width={`${shown}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors.bright} />
			</Svg>
		</View>
	);
}

export default memo(ProgressBar);
