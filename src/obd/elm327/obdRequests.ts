/** Every OBD-II car answers this request, so it also tests a protocol and a connection. */
export const SUPPORTED_PIDS_REQUEST = "0100";
export const VIN_REQUEST = "0902";
export const CLEAR_CODES_REQUEST = "04";
