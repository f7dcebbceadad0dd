import { describe, expect, it } from 'vitest';
import { serviceType } from './serviceType.js';

describe('serviceType', () => {
  it.each([
    ['a campsite', { tourism: 'camp_site' }, 'campsite'],
    ['a hostel', { tourism: 'hostel' }, 'lodging'],
    ['a beer garden', { amenity: 'biergarten' }, 'food'],
    ['a bakery', { shop: 'bakery' }, 'shop'],
    ['a fountain with drinking water', { amenity: 'fountain', drinking_water: 'yes' }, 'water'],
    ['a repair stand', { amenity: 'bicycle_repair_station' }, 'repair'],
    ['a halt', { railway: 'halt' }, 'station'],
  ])('knows %s', (_, tags, type) => {
    expect(serviceType(tags)).toBe(type);
  });

  it.each([
    ['a fountain that says nothing about its water', { amenity: 'fountain' }],
    ['a tap whose water is not for drinking', { amenity: 'drinking_water', drinking_water: 'no' }],
    ['a private tap', { amenity: 'drinking_water', access: 'private' }],
    ['a scout camp', { tourism: 'camp_site', scout: 'yes' }],
    ['a bus shelter', { amenity: 'shelter', shelter_type: 'public_transport' }],
    ['a disused station', { railway: 'station', disused: 'yes' }],
  ])('sends no rider to %s', (_, tags) => {
    expect(serviceType(tags)).toBeNull();
  });
});
