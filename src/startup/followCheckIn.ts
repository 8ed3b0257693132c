import { onCommit } from "@/database";
import { moodTable, onNewMood } from "@/screens/modules/Mood";
import { answerCheckIn, forgetLostAnswers } from "@/screens/modules/Reminders";
import { inBackground } from "@/utils/faults";
import { whileOpen } from "./routine";

const isLogged = async (id: string): Promise<boolean> => (await moodTable.byId(id).load()) !== null;

/** Lets moods tick the check-in, until the returned function is called. A save never waits for it. */
export function followCheckIn(): () => void {
	const stops = [
		onNewMood((mood) => inBackground(answerCheckIn(mood))),
		onCommit((hasChanged) => {
			if (hasChanged(moodTable.name)) whileOpen(() => forgetLostAnswers(isLogged));
		}),
	];
	return () => stops.forEach((stop) => stop());
}
