import { createContext, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, type ScrollViewInstance } from "react-native";
import { useRouter, type FormActions } from "@/hooks";
import { t } from "@/i18n";
import { SPACE } from "@/theme";
import ActionButton from "../ActionButton";
import Afterwards from "../Afterwards";
import HeaderButton from "../HeaderButton";
import { useContentStyle } from "../useContentStyle";
import { ScreenScroller } from "../useInSight";

/** Where each field stands in the form, by name. */
export const FieldTops = createContext(new Map<string, number>());

type Props = {
	form: FormActions;
	/** Adds a Delete button. Resolves to false if the user called it off. */
	onDelete?: () => Promise<void | boolean>;
	children: ReactNode;
	footer?: ReactNode;
};

/** A pushed form. Save stands in the header, where the keyboard cannot cover it. */
export default function EditorFrame({ form, onDelete, children, footer }: Props) {
	const router = useRouter();
	const scroller = useRef<ScrollViewInstance>(null);
	const [tops] = useState(() => new Map<string, number>());

	// The header is set once and finds the latest contents here, so typing does not redraw the navigator.
	const latest = useRef(form);
	useLayoutEffect(() => {
		latest.current = form;
	});
	useLayoutEffect(() => {
		router.setOptions({
			headerRight: ({ tintColor }) => (
				<HeaderButton
					label={t("common.save")}
					color={tintColor}
					onPress={() => latest.current.submit()}
					testID="save"
				/>
			),
		});
	}, [router]);

	useEffect(() => {
		const refusedTops = Object.keys(form.refused).map((name) => tops.get(name) ?? 0);
		if (refusedTops.length > 0) scroller.current?.scrollTo({ y: Math.min(...refusedTops) - SPACE.tight });
	}, [form.refused, tops]);

	return (
		<ScrollView
			ref={scroller}
			automaticallyAdjustKeyboardInsets
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="interactive"
			contentContainerStyle={useContentStyle("normal")}
		>
			<ScreenScroller value={scroller}>
				<FieldTops value={tops}>{children}</FieldTops>
				<Afterwards>
					{onDelete && (
						<ActionButton
							look="danger"
							icon="trash-outline"
							label={t("common.delete")}
							onPress={() => form.finishWith(onDelete)}
							testID="delete"
						/>
					)}
					{footer}
				</Afterwards>
			</ScreenScroller>
		</ScrollView>
	);
}
