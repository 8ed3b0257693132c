import { EditorFrame, Icon, ListRow, Section, TextField, withRecord, type EditorProps } from "@/components";
import { useForm, useOpenInPlace } from "@/hooks";
import { showHours, showNumber, t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { NAME_LIMIT } from "@/utils/readText";
import { offeredProtocols, protocolTable } from "../database";
import type { FastProtocol } from "../types";
import { useProtocols } from "../useProtocols";
import { checkProtocol } from "../utils/protocol";
import { retireProtocol, saveProtocol } from "../writes";

function ProtocolEditor({ saved: protocol }: EditorProps<Routes["ProtocolEditor"], FastProtocol>) {
	const openInPlace = useOpenInPlace("ProtocolEditor");
	const { offered } = useProtocols();
	const form = useForm({
		initial: ({ id }) => ({
			id: protocol?.id ?? id,
			name: protocol?.name ?? "",
			fastHours: protocol ? showNumber(protocol.fastHours) : "",
		}),
		check: async (draft) => checkProtocol(draft, await offeredProtocols().load()),
		save: (checked: FastProtocol) => saveProtocol(checked, protocol),
	});

	const list = (
		<Section title={t("fasting.protocols")}>
			{offered.map((listed) => (
				<ListRow
					key={listed.id}
					title={listed.name}
					detail={t(listed.builtIn ? "fasting.builtInOf" : "fasting.customOf", { hours: showHours(listed.fastHours) })}
					trailing={!listed.builtIn && <Icon name="chevron-forward" size={18} tone="muted" />}
					onPress={listed.builtIn || listed.id === protocol?.id ? undefined : () => openInPlace({ id: listed.id })}
					testID="protocol-row"
				/>
			))}
		</Section>
	);
	return (
		<EditorFrame form={form} onDelete={protocol && (() => retireProtocol(protocol.id))} footer={list}>
			<TextField {...form.field("name")} label={t("fasting.protocolName")} limit={NAME_LIMIT} />
			<TextField {...form.field("fastHours")} label={t("fasting.hours")} inputMode="decimal" />
		</EditorFrame>
	);
}

export default withRecord(protocolTable, ProtocolEditor);
