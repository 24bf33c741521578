export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  card: 18,
  screen: 20,
  section: 24,
};

export const radii = { header: 28, card: 22, control: 18, icon: 16, pill: 999 };

export const sizes = { tapTarget: 56, button: 60, captureButton: 76, maxContentWidth: 560 };

export const durationsMs = { enter: 220, stagger: 40, meter: 380 };
