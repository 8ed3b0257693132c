export { addEntryWithUndo } from "./addEntryWithUndo";
export { ask } from "./ask";
export { askScope } from "./askScope";
export { askToConfirm, askToDelete } from "./askToConfirm";
export { readClock, useClock, useToday, useZone } from "./clock";
export { feelReached, feelTap } from "./haptics";
export { holdInPlace, useHeldRows, useReleaseOnLeaving } from "./heldRows";
export { isEchoOf, noteTap, useLastTap, type Tap } from "./lastTap";
export { oneADay } from "./oneADay";
export { placeOfEntry } from "./placeOfEntry";
export { createRedrawGate, ScreenGate } from "./redrawGate";
export { relaunch, useLaunchCount } from "./relaunch";
export { speak } from "./speak";
export {
	dismissAllToasts,
	dismissToastAbout,
	runToastAction,
	showToast,
	useToasts,
	type Toast,
	type ToastAction,
} from "./toasts";
export { useForm, useUnsavedFormCount, type FieldProps, type Form, type FormActions } from "./useForm";
export type { Opening } from "./useOpening";
export { useOpenInPlace } from "./useOpenInPlace";
export { usePages, type Pages } from "./usePages";
export { usePickedDay } from "./usePickedDay";
export { useLoaded, useQueries, useQuery } from "./useQuery";
export { useRouter } from "./useRouter";
export { useSearch, type Results } from "./useSearch";
export {
	addWithUndo,
	attempt,
	offerUndo,
	removeIfConfirmed,
	removeWithUndo,
	tellOfPassedAlert,
	tellPlace,
} from "./writes";
