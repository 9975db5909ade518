import type { AlertServices } from './alerts';
import type { ApiServices } from './api';
import type { BackupServices } from './backup';
import type { BillingServices } from './billing';
import type { CoreServices } from './core';
import type { FeedServices } from './feed';
import type { LearningServices } from './learning';
import type { MonitoringServices } from './monitoring';
import type { MosqueServices } from './mosque';
import type { PushServices } from './push';
import type { QiblaServices } from './qibla';
import type { QuranServices } from './quran';
import type { WellbeingServices } from './wellbeing';
import type { WidgetServices } from './widgets';

/** The services that the features' adapters build on. */
export type BaseServices = CoreServices & ApiServices;

export type Services = BaseServices &
  AlertServices &
  BackupServices &
  BillingServices &
  FeedServices &
  LearningServices &
  MosqueServices &
  PushServices &
  QiblaServices &
  QuranServices &
  MonitoringServices &
  WellbeingServices &
  WidgetServices;
