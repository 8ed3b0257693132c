import { nearestScore } from "@/screens/modules/Mood";
import { rounded } from "@/utils/fraction";
import type { Figure } from "../utils/patterns";
import { showFigure, speakMean } from "../wording";
import FigureBar from "./FigureBar";

type Props = { label: string; figure: Figure; detail?: string; testID?: string };

export default function MeanBar({ figure, detail, ...rest }: Props) {
	const { mean } = figure;
	return (
		<FigureBar
			share={mean ? rounded(mean, 1) / 5 : 0}
			score={mean ? nearestScore(mean) : undefined}
			figure={showFigure(figure)}
			detail={detail}
			spoken={[speakMean(mean), mean && detail].filter(Boolean).join(", ")}
			{...rest}
		/>
	);
}
