import { Children, type ReactNode } from "react";
import SectionTitle from "./SectionTitle";
import Stack from "./Stack";

type Props = { title: string; aside?: ReactNode; children: ReactNode };

/** A title over rows. With no rows it is not there at all. */
export default function Section({ title, aside, children }: Props) {
	if (Children.toArray(children).length === 0) return null;
	return (
		<Stack gap="rows">
			<SectionTitle title={title} aside={aside} />
			{children}
		</Stack>
	);
}
