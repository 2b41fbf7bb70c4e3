import { defineErrors } from '../../../../contracts/errors';

export const analysisErrors = defineErrors({
  photo_unreadable:
    'We couldn’t open that file as a photo. Choose a JPEG or PNG, or take a new one.',
  photo_too_large: 'That photo is too large. Crop it to the hair and try again.',
  photo_too_small: 'That photo is too small or narrow to read. Move closer or crop less tightly.',
  shades_unavailable: 'Our shades aren’t ready for matching yet. Try again in a few minutes.',
  vision_provider_failed: 'We couldn’t finish analyzing that photo. Try again in a moment.',
});
