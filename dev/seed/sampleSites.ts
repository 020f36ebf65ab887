import type { Schemas } from '@klarzeit/common';
import { clients, type EmployeeKey } from './sampleCompany';

type SampleSite = {
  site: Schemas['NewSite'];
  series: { crew: EmployeeKey[]; weekdays: number[]; plannedStart: string; plannedEnd: string };
};

const workdays = [1, 2, 3, 4, 5];
const everyDay = [...workdays, 6, 7];

export const sampleSites: SampleSite[] = [
  {
    site: {
      name: 'Kanzlei Weber',
      clientName: clients.weber.name,
      address: 'Hohe Straße 41, 50667 Köln',
      lat: 50.9358,
      lng: 6.9565,
      hourlyRateCents: 3100,
      notes: 'Alarm code is in the key safe. Leave files on the desks as they are.',
    },
    series: { crew: ['ayse'], weekdays: workdays, plannedStart: '06:00', plannedEnd: '08:30' },
  },
  {
    site: {
      name: 'Praxis am Park',
      clientName: clients.hoffmann.name,
      address: 'Parkstraße 12, 50968 Köln',
      lat: 50.8983,
      lng: 6.9762,
      hourlyRateCents: 3450,
      notes: 'Key in the lockbox. Treatment rooms first.',
    },
    series: { crew: ['ayse'], weekdays: workdays, plannedStart: '09:30', plannedEnd: '11:30' },
  },
  {
    site: {
      name: 'Kita Sonnenhof',
      clientName: clients.kita.name,
      address: 'Am Sonnenhof 3, 50935 Köln',
      lat: 50.9236,
      lng: 6.9087,
      hourlyRateCents: 2800,
      notes: 'Unscented cleaner only.',
    },
    series: {
      crew: ['ayse', 'petra'],
      weekdays: [1, 3, 5],
      plannedStart: '16:00',
      plannedEnd: '18:00',
    },
  },
  {
    site: {
      name: 'Kita Rheinpiraten',
      clientName: clients.kita.name,
      address: 'Mülheimer Freiheit 64, 51063 Köln',
      lat: 50.9645,
      lng: 7.0012,
      hourlyRateCents: 2800,
    },
    series: { crew: ['desislava'], weekdays: workdays, plannedStart: '16:30', plannedEnd: '19:00' },
  },
  {
    site: {
      name: 'Autohaus Rhein',
      clientName: clients.autohaus.name,
      address: 'Rheinallee 8, 50999 Köln',
      lat: 50.8761,
      lng: 7.0283,
      hourlyRateCents: 2950,
      notes: 'Showroom windows on Thursdays.',
    },
    series: {
      crew: ['sukru', 'marek'],
      weekdays: [2, 4, 6],
      plannedStart: '18:30',
      plannedEnd: '21:00',
    },
  },
  {
    site: {
      name: 'Hotel Domblick',
      clientName: clients.hotel.name,
      address: 'Marzellenstraße 17, 50668 Köln',
      lat: 50.9429,
      lng: 6.9558,
      hourlyRateCents: 3000,
      notes: 'Staff entrance in the courtyard.',
    },
    series: { crew: ['ioana'], weekdays: everyDay, plannedStart: '09:00', plannedEnd: '14:00' },
  },
  {
    site: {
      name: 'Messehotel',
      clientName: clients.hotel.name,
      address: 'Deutz-Mülheimer Straße 30, 50679 Köln',
      lat: 50.9424,
      lng: 6.9818,
      hourlyRateCents: 3000,
    },
    series: {
      crew: ['olena', 'grace'],
      weekdays: [3, 4, 5, 6, 7],
      plannedStart: '08:30',
      plannedEnd: '15:00',
    },
  },
  {
    site: {
      name: 'Studio Ehrenfeld',
      clientName: clients.fitness.name,
      address: 'Vogelsanger Straße 187, 50825 Köln',
      lat: 50.9483,
      lng: 6.9111,
      hourlyRateCents: 3225,
      notes: 'Showers and sauna last.',
    },
    series: {
      crew: ['mohammed'],
      weekdays: [1, 3, 5, 7],
      plannedStart: '22:30',
      plannedEnd: '01:30',
    },
  },
  {
    site: {
      name: 'Studio Südstadt',
      clientName: clients.fitness.name,
      address: 'Bonner Straße 84, 50677 Köln',
      lat: 50.9174,
      lng: 6.9609,
      hourlyRateCents: 3225,
    },
    series: { crew: ['agnieszka'], weekdays: everyDay, plannedStart: '17:00', plannedEnd: '19:30' },
  },
  {
    site: {
      name: 'Treppenhaus Agnesviertel',
      clientName: clients.lindner.name,
      address: 'Weißenburgstraße 21, 50670 Köln',
      lat: 50.9539,
      lng: 6.9581,
      hourlyRateCents: 2750,
      notes: 'Water tap in the cellar. No signal down there.',
    },
    series: { crew: ['petra'], weekdays: [2, 5], plannedStart: '08:00', plannedEnd: '11:00' },
  },
  {
    site: {
      name: 'Florahof Nippes',
      clientName: clients.lindner.name,
      address: 'Florastraße 105, 50733 Köln',
      lat: 50.9638,
      lng: 6.9597,
      hourlyRateCents: 2750,
    },
    series: { crew: ['irina'], weekdays: [1, 4], plannedStart: '09:00', plannedEnd: '13:00' },
  },
  {
    site: {
      name: 'Kranwerk Büro',
      clientName: clients.software.name,
      address: 'Im Zollhafen 22, 50678 Köln',
      lat: 50.9262,
      lng: 6.9656,
      hourlyRateCents: 3300,
      notes: 'Floors 4 and 5. Badge at reception.',
    },
    series: {
      crew: ['irina', 'desislava'],
      weekdays: workdays,
      plannedStart: '05:30',
      plannedEnd: '08:00',
    },
  },
  {
    site: {
      name: 'Logistikzentrum Poll',
      clientName: clients.facility.name,
      address: 'Poller Kirchweg 110, 51105 Köln',
      lat: 50.9206,
      lng: 6.9821,
      hourlyRateCents: 2600,
      notes: 'Safety shoes required.',
    },
    series: {
      crew: ['sukru', 'marek'],
      weekdays: workdays,
      plannedStart: '07:00',
      plannedEnd: '12:00',
    },
  },
];
