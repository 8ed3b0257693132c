import { View } from "react-native";

type Props = { color: string; size?: number; testID?: string };

export default function Dot({ color, size = 10, testID }: Props) {
	return <View testID={testID} style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}
