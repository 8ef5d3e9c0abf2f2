import type { ImageProps } from '@expo/ui/swift-ui';

/** The SF Symbol for each Material Community icon that the app stores. Others draw a briefcase. */
export const SYMBOLS: Record<string, ImageProps['systemName']> = {
  'white-balance-sunny': 'sun.max.fill',
  'weather-sunset-up': 'sunrise',
  'weather-sunset': 'sunset',
  'weather-night': 'moon.stars',
  'hours-24': 'clock.arrow.circlepath',
  'briefcase-outline': 'briefcase',
  'coffee-outline': 'cup.and.saucer',
  'hospital-box-outline': 'cross.case',
  'phone-outline': 'phone',
  'school-outline': 'graduationcap',
  'truck-outline': 'box.truck',
  'cart-outline': 'cart',
  factory: 'building.2',
  'shield-outline': 'shield',
  'home-outline': 'house',
  beach: 'beach.umbrella',
  'medical-bag': 'cross.case.fill',
  'calendar-remove-outline': 'calendar.badge.minus',
  'calendar-plus': 'calendar.badge.plus',
  'lock-outline': 'lock',
  refresh: 'arrow.clockwise',
};
