import { HeartHandshake, Mic, Sparkles } from 'lucide-react';

export const CONSENT_ICONS = { treatment: HeartHandshake, recording: Mic, aiProcessing: Sparkles };
