import { formatHex, parseHex, parseHexBytes } from "../bytes";
import { CAN_RESPONSE_ID_OFFSET, type Protocol } from "../protocols";
import type { BusMessage } from "../vehicle/vehicleBus";
import type { AdapterContext, AdapterSettings } from "./adapterSettings";
import { formatLine } from "./commandResult";
import { type IsoTpFrame, readSingleFrame, SEQUENCE_NUMBER_COUNT, segmentPayload } from "./isoTp";
import type { Exchange } from "./responseWindow";

const STANDARD_ID_MASK = 0x7ff;
const STANDARD_OBD_FILTER = { filter: 0x7e8, mask: 0x7f8 };
const EXTENDED_OBD_FILTER = { filter: 0x18daf100, mask: 0x1fffff00 };
const FLOW_CONTROL_CLEAR_TO_SEND = 0x30;

function isStandardId(header: string): boolean {
	return header.length === 3;
}

function getRequestHeader({ functionalHeader }: Protocol, { header, canPriority }: AdapterSettings): string {
	const id = header ?? parseHex(functionalHeader.slice(-6));
	if (isStandardId(functionalHeader)) return formatHex(id & STANDARD_ID_MASK, 3);
	return formatHex(canPriority, 2) + formatHex(id, 6);
}

function isAcceptedByFilter({ responseHeader }: BusMessage, settings: AdapterSettings): boolean {
	const defaults = isStandardId(responseHeader) ? STANDARD_OBD_FILTER : EXTENDED_OBD_FILTER;
	const mask = settings.canMask ?? defaults.mask;
	return (parseHex(responseHeader) & mask) === ((settings.canFilter ?? defaults.filter) & mask);
}

/** A node sends its consecutive frames only after a flow control frame on its own request ID. */
function isFlowControlReceived({ requestHeader, responseHeader }: BusMessage, settings: AdapterSettings): boolean {
	const { flowControlMode, flowControlHeader, flowControlData } = settings;
	if (flowControlMode !== 0 && flowControlData?.[0] !== FLOW_CONTROL_CLEAR_TO_SEND) return false;
	if (flowControlMode === 1) return flowControlHeader === requestHeader;
	if (!isStandardId(responseHeader)) return true;
	return parseHex(responseHeader) - CAN_RESPONSE_ID_OFFSET === parseHex(requestHeader);
}

function formatFrame(message: BusMessage, frame: IsoTpFrame, frameIndex: number, context: AdapterContext): string[] {
	const { settings, defects } = context;
	const { responseHeader, payload } = message;
	const isPaddingHidden = frame.type === "single" && settings.isAutoFormatOn && !defects.hasVisiblePadding;
	const data = isPaddingHidden ? frame.data : [...frame.data, ...frame.padding];
	const frameBytes = [...frame.pci, ...data];
	if (settings.hasHeaders) {
		if (isStandardId(responseHeader)) return [formatLine([responseHeader], frameBytes, settings)];
		return [formatLine([], [...parseHexBytes(responseHeader), ...frameBytes], settings)];
	}
	if (!settings.isAutoFormatOn) return [formatLine([], frameBytes, settings)];
	if (frame.type === "single") return [formatLine([], data, settings)];
	const numberedLine = formatLine([`${formatHex(frameIndex % SEQUENCE_NUMBER_COUNT, 1)}:`], data, settings);
	return frame.type === "first" ? [formatHex(payload.length, 3), numberedLine] : [numberedLine];
}

function getTransmittedFrames(message: BusMessage, settings: AdapterSettings): IsoTpFrame[] {
	const frames = segmentPayload(message.payload);
	return isFlowControlReceived(message, settings) ? frames : frames.slice(0, 1);
}

export function exchangeCanFrames(requestBytes: number[], protocol: Protocol, context: AdapterContext): Exchange {
	const { settings, bus } = context;
	// Without automatic formatting the first byte is the frame's length, so 0104 is service 04.
	const payload = settings.isAutoFormatOn ? requestBytes : readSingleFrame(requestBytes);
	const messages = payload ? bus.sendRequest(getRequestHeader(protocol, settings), payload) : [];
	const frames = messages
		.filter((message) => isAcceptedByFilter(message, settings))
		.flatMap((message) =>
			getTransmittedFrames(message, settings).map((frame, frameIndex) => ({
				message,
				frameIndex,
				lines: formatFrame(message, frame, frameIndex, context),
			})),
		);
	// ECUs transmit concurrently, so their multi-frame responses interleave.
	frames.sort((first, second) => first.frameIndex - second.frameIndex);
	return { frames, busTimeMs: 0 };
}
