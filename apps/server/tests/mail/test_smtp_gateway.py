import pytest

from dev.smtp_server import ReceivedMail, run_smtp_server
from kithnote.mail.gateway import MailDeliveryError, SmtpMailGateway


@pytest.fixture
def gateway(settings, unused_tcp_port):
    return SmtpMailGateway(settings.model_copy(update={"smtp_port": unused_tcp_port}))


@pytest.fixture
def inbox(unused_tcp_port):
    with run_smtp_server(unused_tcp_port) as inbox:
        yield inbox


async def test_mail_arrives_with_its_text(gateway, inbox):
    await gateway.send_mail("anna@example.com", "Zoë needs attention", "Grüße")

    assert inbox.mails == [ReceivedMail("anna@example.com", "Zoë needs attention", "Grüße\r\n")]


async def test_encoded_line_break_in_a_subject_stays_text(gateway, inbox):
    await gateway.send_mail("anna@example.com", "=?utf-8?q?a=0AReply-To:_b?= needs attention", "")

    assert inbox.mails[0].subject.endswith("a=0AReply-To:_b?= needs attention")


async def test_stopped_server_is_a_delivery_error(gateway, unused_tcp_port):
    with run_smtp_server(unused_tcp_port):
        pass

    with pytest.raises(MailDeliveryError):
        await gateway.send_mail("anna@example.com", "Subject", "Body")
