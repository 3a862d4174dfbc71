/** Three small projects around June 2, 2027. */
export const SAMPLE_PLAN = [
  {
    name: 'Kitchen renovation',
    holidayRegion: 'GB-ENG',
    tasks: [
      { title: 'Strip out old units', start: '2027-05-24', end: '2027-05-27', progress: 100 },
      { title: 'Rewire sockets', start: '2027-05-28', end: '2027-06-01', progress: 60, after: ['Strip out old units'] },
      { title: 'Plaster walls', start: '2027-06-02', end: '2027-06-05', progress: 25, after: ['Rewire sockets'] },
      { title: 'Lay floor tiles', start: '2027-06-04', end: '2027-06-08', after: ['Plaster walls'] },
      { title: 'Fit cabinets', start: '2027-06-09', end: '2027-06-14', after: ['Lay floor tiles'] },
      { title: 'Handover', start: '2027-06-16', after: ['Fit cabinets'] },
    ],
  },
  {
    name: 'Website launch',
    color: 'green',
    holidayRegion: 'GB-ENG',
    tasks: [
      { title: 'Content' },
      { title: 'Write copy', parent: 'Content', start: '2027-05-26', end: '2027-06-02', progress: 85 },
      { title: 'Photo shoot', parent: 'Content', start: '2027-05-31', end: '2027-06-04', progress: 40 },
      { title: 'Build pages', start: '2027-06-05', end: '2027-06-11', after: ['Write copy'] },
      { title: 'Translate', start: '2027-06-07', end: '2027-06-10' },
      { title: 'Review with client', start: '2027-06-12', end: '2027-06-15', after: ['Build pages'] },
    ],
  },
  {
    name: 'Summer fair',
    color: 'purple',
    holidayRegion: 'GB-ENG',
    tasks: [
      { title: 'Book the field', start: '2027-06-01', end: '2027-06-07', progress: 50 },
      { title: 'Find stallholders', start: '2027-06-08', end: '2027-06-22', after: ['Book the field'] },
      { title: 'Print posters', start: '2027-06-14', end: '2027-06-18' },
    ],
  },
];
