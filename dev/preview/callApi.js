import { decode, encode } from '@msgpack/msgpack';
import { CodedError } from '@/core/errors';

/** Calls a method of the simulated phone, which lives in the preview's server. */
export async function callApi(portName, methodName, ...parameters) {
  const response = await fetch(`/api/${portName}/${methodName}`, {
    method: 'POST',
    body: encode(parameters, { ignoreUndefined: true }),
  });
  const { result, error } = decode(await response.arrayBuffer());
  if (error) {
    throw new CodedError(error.code, error.message);
  }
  return result;
}

export function callControl(methodName, ...parameters) {
  return callApi('controls', methodName, ...parameters);
}
