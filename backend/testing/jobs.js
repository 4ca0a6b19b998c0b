// Reading and acting on one job through the API, and a fresh agency for each test to do it in.
import { newAgency, newProviders } from './people.js';

export const act = (person, action, job, body) =>
  person.post(`/assignments/${job.id}/${action}`, body);

/** The body of the reply, whether or not it is a refusal. */
export const attempt = async (person, action, job, body) =>
  (await person.attempt.post(`/assignments/${job.id}/${action}`, body)).body;

export const accept = (provider, job) => attempt(provider, 'accept', job, { version: job.version });

export const reload = (person, job) => person.get(`/assignments/${job.id}`);

export const listOfJob = async (admin, name, job) =>
  (await admin.get(`/assignments/${job.id}/${name}`)).items;

export const edit = async (admin, job, fields) =>
  (await admin.attempt.patch(`/assignments/${job.id}`, { version: job.version, ...fields })).body;

export const pushKinds = (person) => person.server.pushesTo(person).map(({ kind }) => kind);

export const attentionKinds = async (admin) =>
  (await admin.get('/attention')).items.map(({ kind }) => kind);

/** An admin, then `count` providers who work in Spanish. */
export const newCast = async (server, count) => {
  const admin = await newAgency(server);
  return [admin, ...(await newProviders(admin, count))];
};
