import { getCompanyDate, getStartablePlan } from '../api-clients/companyTime';
import { createFakeApi } from './createFakeApi';
import { serveFakeApi } from './serveFakeApi';

const api = createFakeApi();
api.addAssignment({ siteName: 'Praxis am Park', ...getStartablePlan() });
for (let dayOffset = 1; dayOffset <= 7; dayOffset++) {
  const date = getCompanyDate(dayOffset);
  api.addAssignment({
    siteName: 'Kanzlei Weber',
    date,
    plannedStart: '06:00',
    plannedEnd: '08:30',
  });
}

const { port } = await serveFakeApi(api, Number(process.argv[2] ?? 8080));
console.log(`Fake API: http://127.0.0.1:${port}/api, sign-in code ${api.code}`);
console.log(
  `Controls: curl http://127.0.0.1:${port}/controls -d '{"delayMs":0,"failureStatus":500,"isRevoked":false}'`,
);
