// Sends JSON calls and file transfers with the bearer token, and turns every failure into a BackendError.
import { create as createAxios, isAxiosError, type Method } from "axios";
import { accountStore, getSignedInAccount } from "../../store/auth.store";
import type { TransferOptions } from "../adapters/backend.types";
import type { TokenStore } from "../adapters/system.types";
import type { TransferRequest, TransferResponse } from "../adapters/transfers.types";
import { BackendError, createReplyError, hasErrorCode } from "./backend-error";

export const REQUEST_TIMEOUT_MS = 15_000;

type Transport = (request: TransferRequest) => Promise<TransferResponse>;

// The original error is not kept as `cause`: an axios error holds the Authorization header.
function throwTransportError(error: unknown): never {
  const isTimeout = isAxiosError(error) && error.code === "ETIMEDOUT";
  throw new BackendError(isTimeout ? "timeout" : "network", `Request failed: ${String(error)}`);
}

export function createHttpClient(baseUrl: string, tokenStore: TokenStore) {
  const axios = createAxios({
    baseURL: baseUrl,
    allowAbsoluteUrls: true,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    responseType: "text",
    validateStatus: null,
  });

  /** Resolves to the body of a 2xx reply. */
  async function sendRequest(path: string, transport: Transport, options?: TransferOptions): Promise<string> {
    const account = getSignedInAccount();
    const token = account ? await tokenStore.readToken().catch(throwTransportError) : null;
    const headers: Record<string, string> = token === null ? {} : { Authorization: `Bearer ${token}` };
    const url = axios.getUri({ url: path });

    const { status, body } = await transport({ url, headers, ...options }).catch(throwTransportError);
    if (status >= 200 && status < 300) return body;

    const error = createReplyError(status, body);
    // A late reply to an earlier session must not expire the current one.
    if (hasErrorCode(error, "unauthorized") && account && account === getSignedInAccount()) {
      await accountStore.saveValue({ ...account, isExpired: true });
    }
    throw error;
  }

  function sendJson(method: Method, path: string, data?: unknown): Promise<string> {
    return sendRequest(path, async ({ url, headers }) => {
      const response = await axios.request<string>({ method, url, headers, data });
      return { status: response.status, body: response.data };
    });
  }

  return { sendRequest, sendJson };
}
