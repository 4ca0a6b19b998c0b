import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { fieldProblem, problem } from '#domain/problems.js';

const MAX_JSON_KB = 512;

// Whatever type a body claims, it is read or refused: skipping it would drop an edit in silence.
const readJson = promisify(express.json({ limit: MAX_JSON_KB * 1024, type: () => true }));

const tooLarge = (message, fields) => problem('too_large', { message, fields });

const jsonReader = async (request, response) => {
  try {
    await readJson(request, response);
  } catch (error) {
    throw error.type === 'entity.too.large'
      ? tooLarge(`A request can be at most ${MAX_JSON_KB} KB.`)
      : problem('unreadable_request', { message: 'The request body is not valid JSON.' });
  }
};

const uploadReader = ({ maxMb }) => {
  const limits = { fileSize: maxMb * 1024 * 1024, files: 1, fields: 20, fieldSize: 64 * 1024 };
  const readFile = promisify(multer({ limits }).single('file'));
  return async (request, response) => {
    try {
      await readFile(request, response);
    } catch (error) {
      const message = `A file can be at most ${maxMb} MB`;
      throw error.code === 'LIMIT_FILE_SIZE'
        ? tooLarge(message, { file: message })
        : problem('unreadable_request', {
            message: 'Send one file, as the multipart field "file".',
          });
    }
    if (!request.file) throw fieldProblem({ file: 'Choose a file' });
  };
};

export const bodyReader = ({ upload }) => (upload ? uploadReader(upload) : jsonReader);
