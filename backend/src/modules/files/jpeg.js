// Loaded at first use, which keeps it out of the server's start.
export const loadSharp = async () => (await import('sharp')).default;

export const toJpeg = async (input, side, options) =>
  (await loadSharp())(input, options)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
