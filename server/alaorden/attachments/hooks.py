from alaorden.attachments.models import Attachment
from alaorden.hooks import Hook

# The worker finished with a message's attachment: its state is `ready` or `failed`.
attachment_processed: Hook[[Attachment]] = Hook()
