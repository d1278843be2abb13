import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** `poetry run` takes seconds to start, so scripts call the virtual environment's interpreter. */
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

export const MANAGE_PATH = path.join(SERVER_DIRECTORY, 'dev/manage.py');

/** The shell command that runs Django with the development settings. */
export const MANAGE_COMMAND = `"${PYTHON_PATH}" "${MANAGE_PATH}"`;
