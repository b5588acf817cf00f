import { v4 as createUuid } from 'uuid';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { createRequiredTextSchema, parseInput } from '../../utils/validation';
import { listCompanies } from './companyRepository';
import { contactSchema } from './contactSchema';

// A company's private records: its contacts and its collaboration notes.

/** Creates a contact, or with an `id` rewrites one. */
export async function saveContact(database, { id = createUuid(), companyId, ...values }) {
  const { name, role, phone, email, notes } = parseInput(contactSchema, values);
  await database.runStatement(
    `INSERT OR REPLACE INTO contacts (id, company_id, name, role, phone, email, notes, updated)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, companyId, name, role, phone || null, email || null, notes, new Date().toISOString()],
  );
}

export function deleteContact(database, contactId) {
  return database.runStatement('DELETE FROM contacts WHERE id = ?', [contactId]);
}

/** Creates a note, or with an `id` rewrites one. */
export async function saveCollabNote(database, { id = createUuid(), companyId, body }) {
  await database.runStatement(
    'INSERT OR REPLACE INTO collab_notes (id, company_id, body, updated) VALUES (?, ?, ?, ?)',
    [id, companyId, parseInput(createRequiredTextSchema(MAX_NOTE_LENGTH), body), new Date().toISOString()],
  );
}

export function deleteCollabNote(database, noteId) {
  return database.runStatement('DELETE FROM collab_notes WHERE id = ?', [noteId]);
}

/** Returns the records of one company, or of all where `companyId` is null, with their `companies`. */
export async function listRecords(database, companyId) {
  const condition = 'WHERE ?1 IS NULL OR company_id = ?1';
  const [contacts, notes] = await Promise.all([
    database.getAll(`SELECT * FROM contacts ${condition} ORDER BY name COLLATE NOCASE`, [companyId]),
    database.getAll(`SELECT * FROM collab_notes ${condition} ORDER BY updated DESC`, [companyId]),
  ]);
  const companyIds = [...contacts, ...notes].map((record) => record.companyId);
  return { contacts, notes, companies: await listCompanies(database, companyIds) };
}
