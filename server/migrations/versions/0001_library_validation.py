"""Create the functions that the constraints of library_decks call."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # The API trims all Unicode white space, but \s covers only what the database locale defines.
    op.execute(r"""
        CREATE FUNCTION is_valid_library_text(value text, max_length integer) RETURNS boolean
        LANGUAGE sql IMMUTABLE
        RETURN value ~ '[^\s\u0085\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]'
            AND char_length(value) <= max_length
    """)
    op.execute("""
        CREATE FUNCTION is_valid_library_card(card jsonb) RETURNS boolean
        LANGUAGE sql IMMUTABLE
        RETURN CASE WHEN jsonb_typeof(card) = 'object' THEN
            card - ARRAY['front', 'back', 'notes'] = '{}'
            AND jsonb_typeof(card -> 'front') = 'string'
            AND jsonb_typeof(card -> 'back') = 'string'
            AND coalesce(jsonb_typeof(card -> 'notes'), 'null') IN ('string', 'null')
            AND is_valid_library_text(card ->> 'front', 2000)
            AND is_valid_library_text(card ->> 'back', 2000)
            AND coalesce(char_length(card ->> 'notes'), 0) <= 4000
        END IS TRUE
    """)
    op.execute("""
        CREATE FUNCTION are_valid_library_cards(cards jsonb) RETURNS boolean
        LANGUAGE sql IMMUTABLE
        RETURN (
            SELECT bool_and(is_valid_library_card(card)) FROM jsonb_array_elements(cards) AS card
        ) IS TRUE
    """)
