import { bookedJob, newAgency, newProvider } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();

test("a return is logged, for the agency's admins alone", async () => {
  const admin = await newAgency(server);
  const provider = await newProvider(admin);
  const { id } = await bookedJob(admin, provider);
  const reason = 'My car broke down';
  await provider.post(`/assignments/${id}/return`, { reason });

  const path = `/assignments/${id}/returns`;
  expect((await admin.get(path)).items).toEqual([
    {
      id: expect.any(String),
      assignmentId: id,
      providerId: provider.id,
      reason,
      at: server.clock.now(),
    },
  ]);
  await expect(provider.get(path)).rejects.toThrow(/403/);
  await expect((await newAgency(server)).get(path)).rejects.toThrow(/404/);
});
