import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

export function useKeyboardHeight(): number {
	const [height, setHeight] = useState(0);
	useEffect(() => {
		const listeners = [
			Keyboard.addListener("keyboardWillShow", ({ endCoordinates }) => setHeight(endCoordinates.height)),
			Keyboard.addListener("keyboardWillHide", () => setHeight(0)),
		];
		return () => listeners.forEach((listener) => listener.remove());
	}, []);
	return height;
}
