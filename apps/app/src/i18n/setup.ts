import './polyfills';
import { i18n } from '@lingui/core';
import { messages } from './catalogs/en.po';

i18n.loadAndActivate({ locale: 'en', messages });

export { i18n };
