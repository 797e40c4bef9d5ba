import { expect, test } from 'vitest'
import { setUpTestDatabase } from '../../../test/support/database'

const database = setUpTestDatabase()

/** The columns that the privacy page describes. Update the page together with this list. */
const DESCRIBED_COLUMNS = {
  installations: 'created_at id install_id_hash platform push_token',
  watches:
    'fire_mode id include_planned_burns installation_id is_current_location lat lon name place_id pm25_threshold radius_km revision saved_at time_zone',
  former_watches: 'deleted_at id installation_id name place_id time_zone',
  rate_limits: 'expire key points',
}

test('the tables of personal data have only the columns that the page describes', async () => {
  const rows = await database.sql`
    select table_name, string_agg(column_name, ' ' order by column_name) as column_names
    from information_schema.columns
    where table_name = any(${Object.keys(DESCRIBED_COLUMNS)}::text[])
    group by table_name`

  expect(Object.fromEntries(rows.map((row) => [row.tableName, row.columnNames]))).toEqual(
    DESCRIBED_COLUMNS,
  )
})
