import { CaptureScreen } from './Capture/CaptureScreen';
import { ReviewScreen } from './Review/ReviewScreen';
import { SourcesScreen } from './Review/SourcesScreen';
import { QuotesScreen } from './Risk/QuotesScreen';
import { RiskScreen } from './Risk/RiskScreen';
import { AddendumScreen } from './Summary/AddendumScreen';
import { SummaryScreen } from './Summary/SummaryScreen';
import { TranscriptScreen } from './Transcript/TranscriptScreen';

export const SESSION_ROUTES = [
  { name: 'Capture', component: CaptureScreen },
  { name: 'Risk', component: RiskScreen },
  { name: 'Quotes', component: QuotesScreen },
  { name: 'Review', component: ReviewScreen },
  { name: 'Sources', component: SourcesScreen },
  { name: 'Transcript', component: TranscriptScreen },
  { name: 'Summary', component: SummaryScreen },
  { name: 'Addendum', component: AddendumScreen },
];
