// Runs in Chromium.

/** A canvas with a made-up still life: shaded balls and thin stalks on a graded ground. */
export function paintScene(width, height) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  const ground = context.createLinearGradient(0, 0, 0, height);
  ground.addColorStop(0, "#dfe8f2");
  ground.addColorStop(1, "#a08f78");
  context.fillStyle = ground;
  context.fillRect(0, 0, width, height);

  for (let index = 0; index < 24; index++) {
    const x = width * (0.1 + 0.8 * ((index * 0.618) % 1));
    const y = height * (0.15 + index / 34);
    const radius = width * (0.03 + 0.05 * ((index * 0.37) % 1));
    const shade = context.createRadialGradient(x - radius / 3, y - radius / 3, 0, x, y, radius);
    shade.addColorStop(0, `hsl(${index * 47} 60% 65%)`);
    shade.addColorStop(1, `hsl(${index * 47} 60% 25%)`);
    context.fillStyle = shade;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
    context.lineWidth = width / 400;
    context.beginPath();
    context.moveTo(x, y - radius);
    context.quadraticCurveTo(x, y - 2 * radius, x + radius, y - 2 * radius);
    context.stroke();
  }
  return canvas;
}
