import html

import pytest

from proposals.tests.helpers import SPECIAL_TEXT, get_attached_pdf, request_send, update_record


@pytest.fixture
def send_email(client, job, smtp_server):
    def send(**values):
        assert request_send(client, job, **values).json()["deliveryStatus"] == "sent"
        return smtp_server.messages[0]

    return send


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


def test_comes_from_our_address_in_the_businesss_name(send_email, settings):
    [sender] = send_email()["From"].addresses

    assert sender.display_name == "Ridgeline Builders"
    assert sender.addr_spec == settings.DEFAULT_FROM_EMAIL


def test_replies_go_to_the_contractor(send_email):
    assert send_email()["Reply-To"] == "office@ridgeline.example"


def test_replies_go_to_the_account_when_the_profile_has_no_email(send_email, profile, user):
    update_record(profile, email=None)

    assert send_email()["Reply-To"] == user.email


def test_has_the_message_id_of_the_reply(client, job, smtp_server):
    message_id = request_send(client, job).json()["messageId"]

    assert smtp_server.messages[0]["Message-ID"].strip() == message_id


def test_the_text_part_holds_the_message_as_typed(send_email):
    assert SPECIAL_TEXT in get_body(send_email(message=SPECIAL_TEXT), "plain")


def test_the_html_part_holds_the_message_as_text(send_email):
    assert html.escape(SPECIAL_TEXT) in get_body(send_email(message=SPECIAL_TEXT), "html")


def test_a_message_of_one_long_line_arrives_whole(send_email):
    message = "Sand the floor. " * 300 + "Thanks"

    assert message in get_body(send_email(message=message), "plain")


@pytest.mark.parametrize(
    "name", [SPECIAL_TEXT, 'Smith, Jones & "Sons" (Roofing); Inc.', "Roofing " * 24 + "Co"]
)
def test_the_headers_hold_the_business_name_as_typed(send_email, profile, name):
    update_record(profile, name=name)

    message = send_email()

    assert [sender.display_name for sender in message["From"].addresses] == [name]
    assert message["Subject"].strip() == f"Your proposal from {name}"


def test_a_long_accented_business_name_keeps_one_sender(send_email, profile, settings):
    update_record(profile, name="Nguyễn, Peña & " * 13)

    senders = send_email()["From"].addresses

    assert [sender.addr_spec for sender in senders] == [settings.DEFAULT_FROM_EMAIL]


def test_a_business_name_with_a_line_break_makes_one_header_line(send_email, profile, smtp_server):
    update_record(profile, name="Ridgeline\r\nBuilders")

    send_email()

    assert b"\r\nFrom: Ridgeline Builders <" in smtp_server.raw_messages[0]
    assert b"\r\nSubject: Your proposal from Ridgeline Builders\r\n" in smtp_server.raw_messages[0]


def test_the_copy_takes_the_same_pdf_to_the_contractor(send_email, smtp_server):
    send_email(shouldCopySelf=True)

    original, copy = smtp_server.messages
    assert (original["To"], copy["To"]) == ("dana@example.com", "office@ridgeline.example")
    assert get_attached_pdf(copy) == get_attached_pdf(original)


def test_a_refused_copy_is_reported_and_the_proposal_stays_sent(client, job, smtp_server):
    smtp_server.recipient_replies["office@ridgeline.example"] = "550 No such user"

    reply = request_send(client, job, shouldCopySelf=True).json()

    assert (reply["deliveryStatus"], reply["hasCopyFailed"]) == ("sent", True)


def test_no_copy_is_sent_when_the_customers_address_is_refused(client, job, smtp_server):
    smtp_server.recipient_replies["dana@example.com"] = "550 No such user"

    reply = request_send(client, job, shouldCopySelf=True).json()

    assert (reply["deliveryStatus"], smtp_server.messages) == ("failed", [])
