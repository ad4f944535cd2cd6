export * from '~/support/standIns/linkedApp';

export const refusal = code => expect.objectContaining({code});
