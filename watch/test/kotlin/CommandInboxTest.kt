import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import shiftplanner.bridge.core.CommandInbox
import java.io.File
import java.util.UUID

class CommandInboxTest {
  @get:Rule val directory = TemporaryFolder()

  private val inbox get() = CommandInbox(File(directory.root, "inbox"))

  @Test
  fun isEmptyBeforeTheFirstDelivery() {
    assertEquals(emptyList<String>(), inbox.readCommands())
  }

  @Test
  fun storesARedeliveredCommandOnce() {
    val id = UUID.randomUUID()
    inbox.storeCommand(id, "first".toByteArray())
    inbox.storeCommand(id, "first".toByteArray())
    assertEquals(listOf("first"), inbox.readCommands())
  }

  @Test
  fun deletesOnlyTheAcknowledgedCommands() {
    val acknowledgedId = UUID.randomUUID()
    inbox.storeCommand(acknowledgedId, "first".toByteArray())
    inbox.storeCommand(UUID.randomUUID(), "second".toByteArray())
    inbox.deleteCommands(listOf(acknowledgedId, UUID.randomUUID()))
    assertEquals(listOf("second"), inbox.readCommands())
  }
}
