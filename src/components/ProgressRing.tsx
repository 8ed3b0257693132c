import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useLook } from "@/theme";

type Props = { percent: number; size: number; children?: ReactNode };

export default function ProgressRing({ percent, size, children }: Props) {
	const { colors } = useLook();
	const strokeWidth = Math.max(7, size / 13);
	const middle = size / 2;
	const ring = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: "none" };
	const length = 2 * Math.PI * ring.r;
	return (
		<View style={[sheet.frame, { width: size, height: size, marginVertical: size > 100 ? size / 20 : 0 }]}>
			<View style={sheet.fromTop}>
				<Svg width={size} height={size}>
					<Circle {...ring} stroke={colors.track} />
					{percent > 0 && (
						<Circle
							{...ring}
							stroke={colors.bright}
							strokeLinecap="round"
							strokeDasharray={[(length * Math.min(percent, 100)) / 100, length]}
						/>
					)}
				</Svg>
			</View>
			{children}
		</View>
	);
}

const sheet = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", alignSelf: "center" },
	fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
