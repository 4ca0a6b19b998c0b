// What Match makes of a provider's credentials, read through the API.
import { newJob } from './people.js';

export const matchFor = async (admin, job, provider) =>
  (await admin.get(`/assignments/${job.id}/matches`)).items.find(
    ({ providerId }) => providerId === provider.id,
  );

export const isClearedFor = async (admin, provider, jobFields) =>
  (await matchFor(admin, await newJob(admin, jobFields), provider)).eligible;

export const verify = (admin, { id, version }, review) =>
  admin.post(`/credentials/${id}/verify`, { version, ...review });

export const reject = (admin, { id }, reason = 'The photo is blurred') =>
  admin.post(`/credentials/${id}/reject`, { reason });
