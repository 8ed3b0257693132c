import { EditorFrame, Icon, ListRow, Section, TextField, withRecord, type EditorProps } from "@/components";
import { commit } from "@/database";
import { removeIfConfirmed, useForm, useRouter } from "@/hooks";
import { showHours, showNumber, t } from "@/i18n";
import { remember } from "@/settings";
import type { Routes } from "@/types/routes";
import { NAME_LIMIT } from "@/utils/readText";
import { offeredProtocols, protocolTable, retiringProtocol } from "../database";
import type { FastProtocol } from "../types";
import { useProtocols } from "../useProtocols";
import { checkProtocol } from "../utils/protocol";

function ProtocolEditor({ saved: protocol }: EditorProps<Routes["ProtocolEditor"], FastProtocol>) {
	const router = useRouter();
	const { offered } = useProtocols();
	const form = useForm({
		initial: ({ id }) => ({
			id: protocol?.id ?? id,
			name: protocol?.name ?? "",
			fastHours: protocol ? showNumber(protocol.fastHours) : "",
		}),
		check: async (draft) => checkProtocol(draft, await offeredProtocols().load()),
		async save(checked: FastProtocol) {
			await commit(protocolTable.put(checked, protocol));
			if (!protocol) await remember("protocolId", checked.id);
		},
	});

	const list = (
		<Section title={t("fasting.protocols")}>
			{offered.map((listed) => (
				<ListRow
					key={listed.id}
					title={listed.name}
					detail={t(listed.builtIn ? "fasting.builtInOf" : "fasting.customOf", { hours: showHours(listed.fastHours) })}
					trailing={!listed.builtIn && <Icon name="chevron-forward" size={18} tone="muted" />}
					onPress={listed.builtIn ? undefined : () => router.replace("ProtocolEditor", { id: listed.id })}
					testID="protocol-row"
				/>
			))}
		</Section>
	);
	return (
		<EditorFrame
			form={form}
			onDelete={protocol && (() => removeIfConfirmed(t("fasting.deleteProtocolTitle"), retiringProtocol(protocol.id)))}
			footer={list}
		>
			<TextField {...form.field("name")} label={t("fasting.protocolName")} limit={NAME_LIMIT} />
			<TextField {...form.field("fastHours")} label={t("fasting.hours")} inputMode="decimal" />
		</EditorFrame>
	);
}

export default withRecord(protocolTable, ProtocolEditor);
