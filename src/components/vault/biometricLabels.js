const BIOMETRIC_NAMES = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'fingerprint',
  face: 'face recognition',
};

export function getBiometricUnlockLabel(kind) {
  return `Unlock with ${BIOMETRIC_NAMES[kind] ?? 'biometrics'}`;
}
