import { parseFileNameDate } from './fileNameDate';

test.each([
  ['24.12.1998 Weihnachten.jpg', '1998-12-24'],
  ['IMG-20171218-WA0028.jpg', '2017-12-18'],
  ['WhatsApp Image 2021-10-23 at 4.38.44 PM.jpeg', '2021-10-23T16:38:44'],
  ['WhatsApp Image 2021-10-23 at 12.08.44 AM (2).jpeg', '2021-10-23T00:08:44'],
  ['WhatsApp Bild 2021-10-23 um 16.38.44_4b1c.jpg', '2021-10-23T16:38:44'],
  ['signal-2024-08-17-21-58-10-982.jpg', '2024-08-17T21:58:10'],
  ['signal-2018-08-21-100217.jpg', '2018-08-21T10:02:17'],
  ['photo_2020-01-30_09-57-18.jpg', '2020-01-30T09:57:18'],
  ['IMG_20200130_095718_123.jpg', '2020-01-30T09:57:18'],
  ['IMG20200130095718.jpg', '2020-01-30T09:57:18'],
  ['20161105_170829(1).jpg', '2016-11-05T17:08:29'],
  ['PXL_20211013_220651983.MP.jpg', '2021-10-13T22:06:51'],
  ['Screenshot_20190919-053857.png', '2019-09-19T05:38:57'],
  ['Screenshot_2019-04-16-11-19-37-232_app.png', '2019-04-16T11:19:37'],
  ['Screenshot 2019-05-21 at 1.45.52\u202fPM.png', '2019-05-21T13:45:52'],
  ['Screenshot 2024-01-31 142530.png', '2024-01-31T14:25:30'],
  ['Captura de pantalla 2019-05-21 a las 10.45.52.png', '2019-05-21T10:45:52'],
  ['Снимок экрана 2019-05-21 в 10.45.52.png', '2019-05-21T10:45:52'],
  ['2019-04-29 20.32.56.jpg', '2019-04-29T20:32:56'],
  ['1965-07-04 picnic.tif', '1965-07-04'],
  ['20190714_0003.jpg', '2019-07-14'],
  ['IMG_20190714_996100.jpg', '2019-07-14'],
])('%s is from %s', (fileName, takenAt) => {
  expect(parseFileNameDate(fileName)).toMatchObject({ takenAt, takenAtSource: 'fileName' });
});

test.each([
  'IMG_1234.jpg',
  'IMG_2019.jpg',
  'IMG_20191345.jpg',
  'IMG_20190230_101010.jpg',
  'IMG_20190000.jpg',
  'IMG_20990101_101010.jpg',
  'IMG_19700101_000012.jpg',
  '1980-01-01 00.00.00.jpg',
  '2002-12-08 12.00.00.jpg',
  '19120314.jpg',
  '120190714.jpg',
  '1234567890_20120101999_o.jpg',
  '2019-0714.jpg',
  '20190714-9f3c-4b1d-8e2a-0123456789ab.jpg',
  'd41d8cd98f20190714b204e9800998ec.jpg',
])('%s has no date', (fileName) => {
  expect(parseFileNameDate(fileName)).toBeNull();
});

test.each(['PXL_20211013_220651983.jpg', '20230427_145116000_iOS.heic'])('%s is in UTC', (name) => {
  expect(parseFileNameDate(name).takenAtOffset).toBe('+00:00');
});
